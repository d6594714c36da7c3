import axios from 'axios';

export interface CapturedMessage {
  channel: 'email' | 'sms';
  to: string;
  subject: string | null;
  text: string;
}

export interface ServerControls {
  url: string;
  /** An app that is already open learns the new time when the page reloads. */
  freezeClock(instant: string): Promise<void>;
  runJobs(): Promise<void>;
  /** Runs the jobs, then lists what this test sent to an email address or number, oldest first. */
  listMessages(recipient: string): Promise<CapturedMessage[]>;
}

export async function createServerControls(url: string): Promise<ServerControls> {
  const client = axios.create({ baseURL: `${url}/dev`, proxy: false });

  async function listAllMessages(): Promise<CapturedMessage[]> {
    const response = await client.get('/messages');
    return response.data;
  }

  async function freezeClock(instant: string): Promise<void> {
    await client.put('/clock', { now: instant });
  }

  async function runJobs(): Promise<void> {
    await client.post('/jobs');
  }

  // The server outlives a test, and keeps its captured messages in memory.
  const earlierMessages = await listAllMessages();

  async function listMessages(recipient: string): Promise<CapturedMessage[]> {
    await runJobs();
    const messages = await listAllMessages();
    return messages.slice(earlierMessages.length).filter(message => message.to === recipient);
  }

  return { url, freezeClock, runJobs, listMessages };
}
