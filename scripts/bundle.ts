import {statSync} from 'node:fs';
import {Argument, Command} from 'commander';
import {checkAutolinking, checkCodegen} from './nativeChecks';
import {bundlePhone, compileBytecode} from './phoneBuild';
import {bundleReleaseFunctions} from './functionsBuild';
import {checkReleaseBundle, plantSecrets} from './releaseCheck';

const TARGETS = ['functions', 'android', 'ios'];

const {args} = new Command('npm run bundle --')
  .description(
    'Builds the release bundles into build/, and checks what is in them.',
  )
  .addArgument(
    new Argument('[targets...]', 'all when left out').choices(TARGETS),
  )
  .parse();

async function bundle(targets: string[]) {
  const secrets = plantSecrets();
  for (const target of targets) {
    const isPhone = target !== 'functions';
    if (isPhone) {
      checkAutolinking(target);
      checkCodegen(target);
    }
    const built = isPhone
      ? bundlePhone(target)
      : await bundleReleaseFunctions('build/functions', 'functions/.env');
    checkReleaseBundle(built, secrets);
    const file = isPhone ? compileBytecode(built.file) : built.file;
    console.log(
      `${file}: ${(statSync(file).size / 1e6).toFixed(
        2,
      )} MB, with no dev code, test login or secret`,
    );
  }
}

bundle(args.length > 0 ? args : TARGETS).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
