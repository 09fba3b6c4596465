import {checkPrerequisites} from '../../dev/backend/prerequisites';

// Loaded on demand: suites that need no backend should not wait for its imports.
export async function startTestBackend({hasPreview, hasRelease = false}) {
  await checkPrerequisites(['metro']);
  const {startBackend} = require('../../dev/backend/startBackend');
  const {startBuiltPreview} = require('../../dev/backend/previewServer');
  await Promise.all([
    startBackend({hasRelease}),
    hasPreview && startBuiltPreview(),
  ]);
}
