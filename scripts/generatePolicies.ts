import {writeFileSync} from 'node:fs';
import {POLICY_PAGES} from './policyPages';

for (const [file, text] of Object.entries(POLICY_PAGES)) {
  writeFileSync(file, text);
}
