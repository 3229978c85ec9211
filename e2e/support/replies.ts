import type { Page, Route } from '@playwright/test';

/** Changes the server's replies, for states that the region's content may lack. */
export function changeReplies<Reply>(
  page: Page,
  url: string | RegExp,
  changeReply: (reply: Reply) => Reply,
) {
  return page.route(url, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: changeReply(await response.json()) });
  });
}

/** Resolves to the next request to `url`, which stays pending until the caller fulfills it. */
export function interceptRequest(page: Page, url: string | RegExp): Promise<Route> {
  return new Promise(resolve => void page.route(url, resolve, { times: 1 }));
}
