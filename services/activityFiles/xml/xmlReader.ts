import { Parser } from 'saxen';

import { UserError } from '@/shared/utils/errors';

import type { Activity } from '../activity';
import { IMPORT_ERROR_MESSAGES } from '../importErrorMessages';

// The parser scans an unfinished token again for each chunk, so an endless one takes quadratic time.
const MAX_TOKEN_LENGTH = 1_000_000;

/** Builds activities from elements. Names have no namespace prefix. */
export interface XmlVisitor {
  listActivities(): Activity[];
  openElement(name: string, getAttributes: () => Partial<Record<string, string>>): void;
  closeElement(name: string, text: string, parentName: string | undefined): void;
}

/**
 * Returns a streaming reader that selects its visitor by the name of the root element.
 * It expands no entities and loads no DTD.
 */
export function createXmlReader(visitorFactories: ReadonlyMap<string, () => XmlVisitor>) {
  const parser = new Parser();
  const openNames: string[] = [];
  let visitor: XmlVisitor | undefined;
  let text = '';
  let lengthSinceElement = 0;

  function createParseError(cause?: Error) {
    return new UserError(
      visitor ? IMPORT_ERROR_MESSAGES.corrupt : IMPORT_ERROR_MESSAGES.unknownFormat,
      { cause },
    );
  }

  function appendText(value: string) {
    text += value;
  }

  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    visitor ??= visitorFactories.get(name)?.();
    if (!visitor) {
      throw createParseError();
    }
    openNames.push(name);
    text = '';
    lengthSinceElement = 0;
    visitor.openElement(name, getAttributes);
  });
  parser.on('closeTag', () => {
    const name = openNames.pop() ?? '';
    visitor?.closeElement(name, text, openNames.at(-1));
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', (error) => {
    throw createParseError(error);
  });

  return {
    writeText(chunk: string): void {
      lengthSinceElement += chunk.length;
      parser.write(chunk);
      if (lengthSinceElement > MAX_TOKEN_LENGTH) {
        throw createParseError();
      }
    },
    readActivities(): Activity[] {
      parser.end();
      if (!visitor) {
        throw createParseError();
      }
      return visitor.listActivities();
    },
  };
}
