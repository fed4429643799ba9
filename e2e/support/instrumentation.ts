import { SourceMap } from 'node:module';

import { TABLE_GROUPS } from '../../repositories/database';
import type { AppDriver } from './AppDriver';

/** Runs in the page. React reports each commit to this hook, in production builds too. */
function installCommitHook() {
  const PERFORMED_WORK_FLAG = 1;
  const findElement = (fiber) =>
    fiber && (fiber.stateNode instanceof Element ? fiber.stateNode : findElement(fiber.child));

  function visitFiber(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      globalThis.renderedElements?.push(findElement(fiber));
    }
    // React keeps the same child fibers when it skips a subtree.
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
}

/** Restarts the app with the hook that `listRenderedTexts` needs. */
export async function enableRenderLog(app: AppDriver) {
  await app.page.addInitScript(installCommitHook);
  await app.restart();
}

/** Returns the distinct text contents of the components that render during `action`. */
export async function listRenderedTexts({ page }: AppDriver, action: () => Promise<void>) {
  await page.evaluate(() => (globalThis.renderedElements = []));
  await action();
  const texts = await page.evaluate(() =>
    globalThis.renderedElements.map((element) => element?.textContent),
  );
  // Icons are private-use characters.
  const words = texts.map((text) => text?.replace(/\p{Co}/gu, '')).filter(Boolean);
  return [...new Set<string>(words)];
}

/** Marks every table as changed, and returns the SQL statements that the screens run in response. */
export function listReloadStatements({ page }: AppDriver) {
  return page.evaluate(async (groups) => {
    const { adapters, loadServices } = globalThis.devTools;
    const { database } = await loadServices();
    const statements: string[] = [];
    async function waitUntilIdle() {
      const statementCount = statements.length;
      await database.read(async () => undefined);
      await new Promise(requestAnimationFrame);
      return statements.length > statementCount ? waitUntilIdle() : undefined;
    }

    adapters.faults.failWhen((sql) => {
      statements.push(sql);
      return false;
    });
    await waitUntilIdle();
    statements.length = 0;
    database.revisions.setState((revisions) =>
      Object.fromEntries(groups.map((group) => [group, (revisions[group] ?? 0) + 1])),
    );
    await waitUntilIdle();
    adapters.faults.clearFaults();
    return statements;
  }, TABLE_GROUPS);
}

/** Returns the source paths of the bundle's modules that a launch with no data evaluates. */
export async function listLaunchModules(app: AppDriver) {
  await app.page.coverage.startJSCoverage();
  await app.restart();
  await app.getButton('Add your first task').waitFor();
  const scripts = await app.page.coverage.stopJSCoverage();
  const { url, source, functions } = scripts.findLast((script) => script.url.includes('/index-'));
  const sourceMap = new SourceMap(await (await app.page.request.get(`${url}.map`)).json());
  const calledOffsets = new Set(
    functions
      .filter(({ ranges }) => ranges[0].count > 0)
      .map(({ ranges }) => ranges[0].startOffset),
  );

  // Metro starts each module on a new line, as `__d(factory, ...)`.
  const paths: string[] = [];
  let lineOffset = 0;
  source.split('\n').forEach((line, lineIndex) => {
    if (line.startsWith('__d(') && calledOffsets.has(lineOffset + '__d('.length)) {
      paths.push(sourceMap.findEntry(lineIndex, line.length).originalSource);
    }
    lineOffset += line.length + 1;
  });
  return paths;
}
