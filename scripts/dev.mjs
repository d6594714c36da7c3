// Starts the development server and Metro. When either stops, so does the other.
import concurrently from 'concurrently';

const apiPort = process.env.API_PORT;
const metroPort = process.env.RCT_METRO_PORT ?? 8081;
// API_HOST opens the server to phones on the local network, which also need Metro.
const metroHost = process.env.API_HOST ? 'lan' : 'localhost';
const previewQuery = apiPort ? `?apiUrl=http://127.0.0.1:${apiPort}` : '';

console.log(`Browser preview: http://localhost:${metroPort}/preview.html${previewQuery}\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'scripts/python.sh -m dev', prefixColor: 'green' },
    { name: 'metro', command: `scripts/expo.sh start --host ${metroHost}`, prefixColor: 'blue' },
  ],
  { killOthersOn: ['success', 'failure'] },
);

// concurrently has already printed which command failed.
result.catch(() => process.exit(1));
