/** Characters of an array to collect before they are parsed as one slice. */
const SLICE_LENGTH = 128 * 1024;
/** Bounds the memory for one value that cannot be sliced. Version 1 set no limit on a note. */
export const MAX_VALUE_LENGTH = 64 * 1024 * 1024;

const QUOTE = 0x22;
const COMMA = 0x2c;
const LEFT_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const RIGHT_BRACKET = 0x5d;
const LEFT_BRACE = 0x7b;
const RIGHT_BRACE = 0x7d;

/** A member of the root object. A long array arrives as several members, one per slice. */
export interface JsonMember {
  key: string;
  value: unknown;
  /** True for each slice of an array after its first. */
  isContinuation: boolean;
}

export class JsonSplitError extends Error {
  override name = 'JsonSplitError';

  constructor(
    readonly reason: 'truncated' | 'malformed' | 'oversized',
    options?: ErrorOptions,
  ) {
    super(`JSON input is ${reason}`, options);
  }
}

function parseMember(json: string): [key: string, value: unknown] {
  let root: object;
  try {
    root = JSON.parse(json) as object;
  } catch (error) {
    throw new JsonSplitError('malformed', { cause: error });
  }
  const [member] = Object.entries(root);
  if (!member) {
    throw new JsonSplitError('malformed');
  }
  return member;
}

/** Returns the elements of `text` if it is a whole number of array elements, and otherwise null. */
function parseElements(text: string): unknown[] | null {
  try {
    return JSON.parse(`[${text}]`) as unknown[];
  } catch {
    return null;
  }
}

/**
 * Parses one non-empty JSON object from chunks of text, in bounded memory. It cuts the text at
 * commas and closes each piece into a document for `JSON.parse`, which checks all syntax. That is
 * over ten times faster than a tokenizer in JavaScript, and more so without a JIT.
 */
export class JsonSplitter {
  /** The text after the last cut. */
  private text = '';
  /** The key of the array that the last cut was in; null if that cut was between members. */
  private arrayKey: string | null = null;
  /** What opens `text` into a document. */
  private prefix = '';
  private scanState = { index: 0, depth: 0, isInString: false, isInArray: false };

  /** Yields the members that `chunk` completes. */
  *write(chunk: string): Generator<JsonMember> {
    this.text += chunk;
    if (this.prefix === '' && /^\s*[^\s{]/.test(this.text)) {
      throw new JsonSplitError('malformed');
    }
    const slice = this.cutAtLastObjectEnd();
    if (slice) {
      yield slice;
    }
    while (this.scanToNextCut()) {
      yield this.cutMember();
    }
    if (this.text.length > MAX_VALUE_LENGTH) {
      throw new JsonSplitError('oversized');
    }
  }

  /** Returns the last member. */
  end(): JsonMember {
    if (this.scanState.depth > 0) {
      throw new JsonSplitError('truncated');
    }
    return this.toMember(this.prefix + this.text);
  }

  /**
   * Cuts a long array of objects without scanning it, since the scan is slow without a JIT. The last
   * `},` usually ends an element. If it does not, the text before it is not valid JSON, this returns
   * null, and the scan finds the cut or the syntax error.
   */
  private cutAtLastObjectEnd(): JsonMember | null {
    const commaIndex = this.text.lastIndexOf('},') + 1;
    if (this.arrayKey === null || commaIndex < SLICE_LENGTH) {
      return null;
    }
    const elements = parseElements(this.text.slice(0, commaIndex));
    if (!elements) {
      return null;
    }
    this.text = this.text.slice(commaIndex + 1);
    this.scanState = { index: 0, depth: 2, isInString: false, isInArray: true };
    return { key: this.arrayKey, value: elements, isContinuation: true };
  }

  /** Advances to the next comma to cut at. Returns false if the text ends first. */
  private scanToNextCut(): boolean {
    const { text } = this;
    const { length } = text;
    // Local variables keep this loop fast in an interpreter.
    let { index, depth, isInString, isInArray } = this.scanState;
    for (; index < length; index += 1) {
      const code = text.charCodeAt(index);
      if (isInString) {
        if (code === BACKSLASH) {
          index += 1;
        } else if (code === QUOTE) {
          isInString = false;
        }
      } else if (code === QUOTE) {
        isInString = true;
      } else if (code === COMMA) {
        if (depth === 1 || (depth === 2 && isInArray && index >= SLICE_LENGTH)) {
          break;
        }
      } else if (code === LEFT_BRACE || code === LEFT_BRACKET) {
        depth += 1;
        if (depth === 2) {
          isInArray = code === LEFT_BRACKET;
        }
      } else if (code === RIGHT_BRACE || code === RIGHT_BRACKET) {
        depth -= 1;
      }
    }
    this.scanState = { index, depth, isInString, isInArray };
    return index < length;
  }

  private cutMember(): JsonMember {
    const { index, depth } = this.scanState;
    const isInsideArray = depth === 2;
    const suffix = isInsideArray ? ']}' : '}';
    const member = this.toMember(this.prefix + this.text.slice(0, index) + suffix, isInsideArray);
    this.arrayKey = isInsideArray ? member.key : null;
    this.prefix = isInsideArray ? `{${JSON.stringify(member.key)}:[` : '{';
    this.text = this.text.slice(index + 1);
    this.scanState.index = 0;
    return member;
  }

  private toMember(json: string, isContinued = false): JsonMember {
    const [key, value] = parseMember(json);
    const isContinuation = this.arrayKey !== null;
    // An empty slice means that the comma at the cut had no element on this side.
    if ((isContinuation || isContinued) && (value as unknown[]).length === 0) {
      throw new JsonSplitError('malformed');
    }
    return { key, value, isContinuation };
  }
}
