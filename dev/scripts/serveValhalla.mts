/** Serves Valhalla's `route` action on 127.0.0.1. Its npm package has bindings but no service. */
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const [packageDirectory = '', configPath, port] = process.argv.slice(2);
const { Actor } = createRequire(import.meta.url)(packageDirectory);
const actor = await Actor.fromConfigFile(configPath);

createServer(async (request, response) => {
  try {
    const reply = request.url === '/route' ? await actor.route(await text(request)) : {};
    response.end(JSON.stringify(reply));
  } catch (error) {
    response.writeHead(400).end(String(error));
  }
}).listen(Number(port), '127.0.0.1');
