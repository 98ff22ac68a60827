/** What an entry point passes to the app: real services in production, stand-ins elsewhere. */
export interface Services {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
}
