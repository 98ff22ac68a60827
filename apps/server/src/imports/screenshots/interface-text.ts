/** The labels that social apps draw around a post. Several are also the names of restaurants. */
const INTERFACE_LINE = new RegExp(
  String.raw`^\P{L}*((home|friends|inbox|profile|explore|following|follow|for you|notes|reply|share|` +
    String.raw`send message|likes|view all|comments|see translation|(hour|day|week)s? ago)(\P{L}+|$))+(eee)?$`,
  'iu',
);
const USERNAME_LINE = /^(?:\S{1,3} )?([a-z\d._]{4,30})(?: Follow\b.*)?$/;
const MAX_HEADER_LINE_COUNT = 4;

/** Removes the app's own labels from recognised `text`, and the username that heads a post. */
export function removeInterfaceText(text: string): { text: string; authorHandle?: string } {
  const lines = text.split('\n').filter((line) => !INTERFACE_LINE.test(line));
  // A post shows its author twice: in the header, and at the start of the caption.
  const authorHandle = lines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .flatMap((line) => USERNAME_LINE.exec(line)?.[1] ?? [])
    .find((username) =>
      lines.some((line) => line.startsWith(`${username} `) && !USERNAME_LINE.test(line)),
    );
  if (!authorHandle) return { text: lines.join('\n') };

  const postLines = lines
    .filter((line) => USERNAME_LINE.exec(line)?.[1] !== authorHandle)
    .map((line) => (line.startsWith(authorHandle) ? line.slice(authorHandle.length).trim() : line));
  return { text: postLines.join('\n'), authorHandle };
}
