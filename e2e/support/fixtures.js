import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** Provides `app`, and fails any test during which the page logs an error or a warning. */
export const test = baseTest.extend({
  allowsConsoleErrors: [false, { option: true }],
  pagePath: ['/', { option: true }],
  app: async ({ page, pagePath, allowsConsoleErrors }, provide) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await provide(createAppDriver(page, pagePath));
    if (!allowsConsoleErrors) {
      expect(messages).toEqual([]);
    }
  },
});
