import { join } from 'node:path';

import { expect } from '@playwright/test';

import type { LoginLabel, Step } from './types';
import { type Actor, createBusiness } from '../support/business';
import { setAirplaneMode } from '../support/network';

type Name = string | RegExp;
type Path = string | ((actor: Actor) => string | Promise<string>);

async function resolvePath(path: Path, actor: Actor): Promise<string> {
  return typeof path === 'string' ? path : path(actor);
}

export function chainSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const runStep of steps) {
      await runStep(context);
    }
  };
}

/** Opens `path` in the demo business. */
export function openAs(label: LoginLabel, path: Path, branchName?: string): Step {
  return async ({ phone, demo }) => {
    const actor = await demo.signInAs(label, branchName);
    await phone.openApp(actor, await resolvePath(path, actor));
  };
}

/** Opens `path` as the owner of a business that has one service and no other data. */
export function openNewBusiness(path: Path): Step {
  return async ({ phone, api }) => {
    const { owner } = await createBusiness(api);
    await phone.openApp(owner, await resolvePath(path, owner));
  };
}

export function tapButtons(...names: Name[]): Step {
  return chainSteps(
    ...names.map(
      (name): Step =>
        ({ phone }) =>
          phone.tapButton(name),
    ),
  );
}

export function tapTab(name: string): Step {
  return ({ phone }) => phone.tapTab(name);
}

export function tapFirst(role: 'button' | 'checkbox' | 'link', name: Name): Step {
  return ({ page }) => page.getByRole(role, { name }).first().click();
}

export function selectOption(name: Name): Step {
  return ({ phone }) => phone.selectOption(name);
}

export function toggleSwitch(name: string): Step {
  return ({ phone }) => phone.toggleSwitch(name);
}

export function fillField(label: string, text: string): Step {
  return ({ phone }) => phone.fillField(label, text);
}

export function scanCode(text: string): Step {
  return ({ phone }) => phone.scanCode(text);
}

export function scrollToText(text: Name): Step {
  return ({ phone }) => phone.getText(text).scrollIntoViewIfNeeded();
}

export function expectText(text: Name): Step {
  return ({ phone }) => expect(phone.getText(text)).toBeVisible();
}

export const expectAlert: Step = ({ page }) => expect(page.getByRole('alert').last()).toBeVisible();

export const disconnectNetwork: Step = ({ phone }) => setAirplaneMode(phone, true);

export const restoreNetwork: Step = ({ phone }) => setAirplaneMode(phone, false);

/** Taps a button that prints or shares a document, and saves that as `<name>.pdf`. */
export function savePdf(buttonName: string, name: string): Step {
  return async ({ phone, outputDirectory }) => {
    const output = await phone.openOutput(buttonName);
    await expect(output.getByRole('heading').first()).toBeVisible();
    await output.pdf({ path: join(outputDirectory, `${name}.pdf`), preferCSSPageSize: true });
    await output.close();
  };
}

export const setSmallViewport: Step = ({ page }) =>
  page.setViewportSize({ width: 360, height: 640 });
