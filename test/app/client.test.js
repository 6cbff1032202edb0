import { once } from 'node:events';
import { createServer } from 'node:http';

import { signInAnonymously } from 'firebase/auth';
import { z } from 'zod';

import { createClient } from '../../includes/api/Client.js';
import { startSession } from '../../includes/SignIn.js';

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({ signInAnonymously: jest.fn() }));

const json = (status, body) => response =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const refusal = (status, code) => json(status, { error: { code } });
const REPLIES = {
    ok: json(200, { bus: 12 }),
    odd: json(200, { bus: 'twelve' }),
    401: refusal(401, 'unauthenticated'),
    403: refusal(403, 'premium_required'),
    500: refusal(500, 'internal'),
    cut: response => response.destroy(),
    stall: () => {}
};

test.each([
    ['ok', 'old', 12],
    ['500 ok', 'old old', 12],
    ['500 500 ok', 'old old', 'internal'],
    ['401 ok', 'old new', 12],
    ['401 401 ok', 'old new', 'unauthenticated'],
    ['403 ok', 'old', 'premium_required'],
    ['odd odd', 'old old', 'bad_answer'],
    ['cut cut', 'old old', 'offline'],
    ['stall stall', 'old old', 'timeout']
])('replies of %s get calls with the tokens %s, and end in %s', async (replies, expectedTokens, outcome) => {
    const tokens = [];
    const server = createServer((request, response) =>
        REPLIES[replies.split(' ')[tokens.push(request.headers.authorization.slice(7)) - 1]](response)
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const session = { getToken: async refresh => (refresh ? 'new' : 'old') };
    const call = createClient({
        baseURL: `http://127.0.0.1:${server.address().port}`,
        session,
        onReach() {},
        timeoutMs: outcome === 'timeout' ? 700 : undefined
    });
    const result = await call(z.object({ bus: z.int() }), { url: '/' }).then(
        ({ bus }) => bus,
        error => error.code
    );
    server.close().closeAllConnections();
    expect([tokens.join(' '), result]).toEqual([expectedTokens, outcome]);
});

test('a failed sign-in leaves the rider without a token until the next launch', async () => {
    const auth = { authStateReady: async () => {}, currentUser: null };
    signInAnonymously
        .mockRejectedValueOnce(new Error('offline'))
        .mockResolvedValue({ user: { getIdToken: async () => 'token' } });
    const session = startSession(auth);
    expect([await session.getToken(), await session.getToken(), await startSession(auth).getToken()]).toEqual([
        null,
        null,
        'token'
    ]);
});
