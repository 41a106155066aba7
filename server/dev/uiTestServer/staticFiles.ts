import { existsSync } from 'node:fs';
import path from 'node:path';
import express, { type Express } from 'express';

const EXTENSIONS_BY_ENCODING = { br: '.br', gzip: '.gz' };

/** Hosts each web build as the documented nginx configuration does, with its compressed copies. */
export function createStaticApp(directoriesByHost: Record<string, string>): Express {
  return express().get('/{*path}', (request, response) => {
    const root = directoriesByHost[request.hostname];
    if (!root) {
      response.sendStatus(404);
      return;
    }
    const fileName = path.extname(request.path) ? decodeURIComponent(request.path) : 'index.html';
    response.type(path.extname(fileName));

    for (const [encoding, extension] of Object.entries(EXTENSIONS_BY_ENCODING)) {
      if (request.acceptsEncodings(encoding) && existsSync(path.join(root, fileName + extension))) {
        response.set('Content-Encoding', encoding).sendFile(fileName + extension, { root });
        return;
      }
    }
    response.sendFile(fileName, { root });
  });
}
