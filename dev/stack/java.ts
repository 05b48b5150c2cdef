/**
 * Turns off Java's optimising compiler and parallel collector in the emulators that this process starts. Over the
 * few minutes of a test run, they take more processor time than they save. A long run keeps them by setting
 * the variable to nothing.
 */
export function tuneJavaForShortRuns(): void {
  process.env.JDK_JAVA_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
}
