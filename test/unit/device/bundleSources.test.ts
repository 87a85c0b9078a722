import {verifyBundleSources} from '../../../dev/release/bundleSources';

describe('verifyBundleSources', () => {
  it.each(['/dev/ports.ts', '/test/fakes/photoStore.ts'])(
    'rejects a bundle that contains %s',
    source => {
      expect(() => verifyBundleSources(['/index.ts', source])).toThrow(source);
    },
  );

  it("accepts a library's own dev directory", () => {
    expect(() =>
      verifyBundleSources(['/index.ts', '/node_modules/library/dev/log.js']),
    ).not.toThrow();
  });

  it('rejects paths that do not start at the repository root', () => {
    expect(() => verifyBundleSources(['/home/ada/pitcard/index.ts'])).toThrow(
      'does not list /index.ts',
    );
  });
});
