import { Parser } from 'saxen';

import { ImportError } from '../importError';
import { decodeEntities } from './xmlText';

/** Without a JIT, this much XML takes about a frame. */
export const XML_SLICE_LENGTH = 32 * 1024;
// The parser scans an unfinished token again for each chunk, so an endless one takes quadratic time.
const MAX_TOKEN_LENGTH = 1_000_000;

/** Builds a result from elements. Names have no namespace prefix. */
export interface XmlVisitor<Result> {
  getResult(): Result;
  openElement(
    name: string,
    getAttributes: () => Partial<Record<string, string>>,
    parentName: string | undefined,
  ): void;
  closeElement(name: string, text: string, parentName: string | undefined): void;
}

/**
 * Returns a streaming reader that selects its visitor by the name of the root element.
 * It decodes only XML's predefined entities, and loads no DTD.
 */
export function createXmlReader<Result>(
  visitorFactories: ReadonlyMap<string, () => XmlVisitor<Result>>,
) {
  const parser = new Parser();
  const openNames: string[] = [];
  let visitor: XmlVisitor<Result> | undefined;
  let text = '';
  let lengthSinceElement = 0;

  function createParseError(cause?: Error) {
    return new ImportError(visitor ? 'corrupt' : 'unknownFormat', { cause });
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
    visitor.openElement(name, getAttributes, openNames.at(-2));
  });
  parser.on('closeTag', () => {
    const name = openNames.pop() ?? '';
    visitor?.closeElement(name, text, openNames.at(-1));
  });
  parser.on('text', (value) => (text += decodeEntities(value)));
  parser.on('cdata', (value) => (text += value));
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
    readResult(): Result {
      parser.end();
      if (!visitor) {
        throw createParseError();
      }
      return visitor.getResult();
    },
  };
}
