import { once } from 'node:events';

import express from 'express';

/** A loopback web server that plays the operators' sites. Without a `port` it takes a free one. */
export async function startFeedServer({ clock, port = 0, host = '127.0.0.1' }) {
    const files = [];
    const app = express().get('/feeds/:number', (request, response) =>
        response.send(files[request.params.number](clock.now()))
    );
    const server = app.listen(port, host);
    await once(server, 'listening');
    const url = `http://127.0.0.1:${server.address().port}`;
    return {
        app,
        url,
        publish: bytesAt => `${url}/feeds/${files.push(bytesAt) - 1}`,
        stop() {
            server.close();
            server.closeAllConnections();
        }
    };
}
