import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';
import { getChromiumLaunchOptions } from './chromium.mts';
import { PRINT_ENDPOINT } from './printEndpoint.mts';

const POINTS_PER_INCH = 72;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

const printRequestSchema = z.object({
  html: z.string(),
  pageWidthPt: z.number().positive(),
  pageHeightPt: z.number().positive(),
});

function isLocalSameOriginPost({
  method,
  headers,
  socket,
}: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

/** As on Android, the margins come from the HTML's `@page` rule. */
async function printHtml({
  html,
  pageWidthPt,
  pageHeightPt,
}: z.infer<typeof printRequestSchema>): Promise<Buffer> {
  // Loaded on demand, because it would slow every start of the server.
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageWidthPt / POINTS_PER_INCH}in`,
      height: `${pageHeightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (!isLocalSameOriginPost(request)) {
    response.writeHead(403).end('Expected a same-origin POST from loopback');
    return;
  }
  try {
    const pdf = await printHtml(printRequestSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response
      .writeHead(500, { 'Content-Type': 'text/plain' })
      .end(String(error));
  }
}

function addPrintEndpoint(server: ViteDevServer | PreviewServer): void {
  server.middlewares.use(PRINT_ENDPOINT, handlePrintRequest);
}

export function createPrintPlugin(): Plugin {
  return {
    name: 'print-endpoint',
    configureServer: addPrintEndpoint,
    configurePreviewServer: addPrintEndpoint,
  };
}
