import { exportProject, repositoryPath } from '../../dev/expo';

export const STORE_BUILD = { API_URL: 'https://periyol.example', APP_VARIANT: 'production' };

/** Exports the production entry, and gives the folder. */
export async function exportForPhones(platforms: ('android' | 'ios')[]) {
  const folder = repositoryPath('.cache/phones');
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  await exportProject(
    'mobile',
    [...targets, ...bytecode, '--source-maps', '--output-dir', folder],
    STORE_BUILD,
  );
  return folder;
}
