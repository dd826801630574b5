import { build } from 'esbuild';
import express, { Router } from 'express';
import path from 'node:path';
import { z } from 'zod';
import { bankCommands } from '../../../domain/bank/commands';
import { idSchema } from '../../../domain/input/text';
import { ROOT_DIRECTORY } from '../../stack/paths';
import { postBodySchemas } from '../api';
import type { Sandbox } from '../createSandbox';
import { createSignInLink } from '../signInLinks';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');

const memberQuerySchema = z.object({ familyId: idSchema, memberId: idSchema });

/** The routes that a browser navigates to: the sandbox page, the bank page and links to the app. */
export function createPageRoutes(sandbox: Sandbox): Router {
  const router = Router();
  router.use(express.static(PUBLIC_DIRECTORY));
  router.use('/assets', express.static(path.join(ROOT_DIRECTORY, 'assets')));

  router.get('/page.js', async (_request, response) => {
    const { outputFiles } = await build({
      entryPoints: [path.join(__dirname, '../page/index.tsx')],
      bundle: true,
      minify: true,
      write: false,
      tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    });
    response.type('js').send(outputFiles[0]?.text);
  });

  router.get('/app', (_request, response) => response.redirect(sandbox.urls.app));
  router.get('/app/sign-in', async ({ query }, response) => {
    response.redirect(await createSignInLink(sandbox, memberQuerySchema.parse(query)));
  });

  router.get('/bank/page', (_request, response) => {
    response.sendFile('bank.html', { root: PUBLIC_DIRECTORY });
  });
  router.post('/bank/page', express.urlencoded(), ({ query, body }, response) => {
    const returnUrl = new URL(bankCommands.startBankLink.input.parse(query).returnUrl);
    const account = postBodySchemas['/bank/link'].parse(body);
    returnUrl.searchParams.set('publicToken', sandbox.bankLink.createPublicToken(account));
    response.redirect(303, returnUrl.href);
  });
  return router;
}
