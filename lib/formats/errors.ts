/** The message is the cause, in words for the user. */
export class UnreadableFileError extends Error {}

/** The file is not of a kind that the app reads at all. */
export class ForeignFileError extends UnreadableFileError {
  constructor(cause = "It isn't a GPX file, a LOC file, a zip of those, or a Hachure bundle.") {
    super(cause);
  }
}
