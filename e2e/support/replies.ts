import type { Page } from '@playwright/test';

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
