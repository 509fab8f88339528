import { REPOSITORY_ROOT } from '../../dev/environment/paths';
import { checkBuildOutput, type BuildOutput } from './source-maps';

const BUILD_OUTPUTS: BuildOutput[] = [
  { directory: 'phone/dist/_expo/static/js/ios', entry: 'phone/index.tsx' },
  { directory: 'phone/dist/_expo/static/js/android', entry: 'phone/index.tsx' },
  { directory: 'office/dist', entry: 'office/src/main.ts' },
  { directory: 'functions/dist', entry: 'functions/src/index.ts' },
];

for (const output of BUILD_OUTPUTS) {
  const { errors, sourceCount } = checkBuildOutput(REPOSITORY_ROOT, output);
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`${output.directory}: ${sourceCount} sources, none from dev/ or test/`);
  }
}
