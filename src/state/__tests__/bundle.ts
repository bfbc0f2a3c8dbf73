import { build } from 'esbuild';

import { pathOf, STOOD_IN } from './standIns';

/** Makes a script that runs in a process of its own, over the stand-ins. Gives its path. */
export async function bundleChild(entry) {
  const standIns = {
    name: 'stand-ins',
    setup: ({ onResolve }) =>
      onResolve({ filter: new RegExp(`^(${STOOD_IN.join('|')})$`) }, () => ({
        path: require.resolve('./standIns'),
      })),
  };
  const outfile = pathOf('child.cjs');
  await build({ entryPoints: [entry], outfile, bundle: true, platform: 'node', plugins: [standIns] });
  return outfile;
}
