import { execFileSync } from 'node:child_process';

const tsx = ['--import', 'tsx'];

export default function makeSample() {
  execFileSync('node', [...tsx, 'dev/withFirestore.ts', 'node', ...tsx, 'test/native/makeSample.ts'], {
    stdio: 'inherit',
  });
}
