// Expo writes each source as a path from the repository root.
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(benchmarks|dev|test)\//;

/** Throws when the `sources` of a source map include development code. */
export const verifyBundleSources = (sources: string[]) => {
  // With another path format, the pattern would match nothing and always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains ${developmentSources.join(', ')}`,
    );
  }
};
