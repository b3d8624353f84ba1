// The demo from source, restarted on a change, with Vite's live browser app in front.
import {spawn} from 'node:child_process';
import {createServer} from 'vite';

process.env.API_URL ??= `http://127.0.0.1:${process.env.PORT ?? 4000}`;
const web = await createServer({configFile: 'app/web/vite.config.mts'});
await web.listen();
web.printUrls();

spawn('tsx watch --clear-screen=false server/cli.ts demo', {
  shell: true,
  stdio: 'inherit',
}).on('exit', code => process.exit(code ?? 1));
