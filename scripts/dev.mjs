// Starts the development server and Metro. When either stops, so does the other.
import { spawn } from 'node:child_process';

const apiPort = process.env.API_PORT;
const metroPort = process.env.RCT_METRO_PORT ?? 8081;
// API_HOST opens the server to phones on the local network, which also need Metro.
const metroHost = process.env.API_HOST ? 'lan' : 'localhost';
const previewQuery = apiPort ? `?apiUrl=http://127.0.0.1:${apiPort}` : '';

console.log(`Browser preview: http://localhost:${metroPort}/preview.html${previewQuery}\n`);

const stdio = ['ignore', 'inherit', 'inherit'];
const children = [
  spawn('scripts/python.sh', ['-m', 'dev'], { stdio }),
  spawn('scripts/expo.sh', ['start', '--host', metroHost], { stdio }),
];

// Ctrl-C already sends SIGINT to each child, and a second one would abort uvicorn's shutdown.
function stopChildren() {
  children.forEach(child => child.kill('SIGTERM'));
}

for (const child of children) {
  child.on('exit', exitCode => {
    process.exitCode ||= exitCode;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
