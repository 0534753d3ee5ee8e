// With an empty transform cache, Babel compiles lazily required modules inside the first test of a file.
jest.setTimeout(120_000);
