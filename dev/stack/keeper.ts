/**
 * Runs one server for as long as its own standard input is open. The system closes that when the script at
 * the other end dies, however it dies, so no server outlives its script.
 */
import { spawn } from 'node:child_process';

const STOP_WITHIN_MS = 60_000;

/** The keeper leads a process group, so this ends the keeper with whatever the server has left in it. */
const endGroup = (): void => void process.kill(-process.pid, 'SIGKILL');

const [file = '', ...args] = process.argv.slice(2);
const server = spawn(file, args, { stdio: ['ignore', 'inherit', 'inherit'] });
server.on('exit', endGroup);

process.stdin.resume().on('close', () => {
  server.kill('SIGINT');
  setTimeout(endGroup, STOP_WITHIN_MS);
});
