/** A mistake in this code. Its message goes into the log, so it holds only ids and names of things. */
export class Defect extends Error {
  override readonly name = 'Defect';
}
