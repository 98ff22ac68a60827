export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}
