import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';

const FILE_NAMES = ['assetlinks.json', 'apple-app-site-association'];

/** Serves the files by which Android and iOS verify that this host's links may open the app. */
export function mountAppLinkFiles(app: Hono, directory: string): void {
  for (const fileName of FILE_NAMES) {
    app.get(
      `/.well-known/${fileName}`,
      async (hono, next) => {
        await next();
        // Apple's file has no extension to infer the type from.
        hono.header('Content-Type', 'application/json');
      },
      serveStatic({ root: directory, path: fileName }),
    );
  }
}
