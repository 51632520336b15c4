// Reads the pieces in order, leaving out signatures and the earlier messages under a reply.
import { belongs, type Scene } from './doubts';
import { opensEarlierMessage } from './furniture';
import type { Piece } from './pieces';
import { hasName, startsWithCapital, styleOf } from './style';
import { lengthInWords } from './vocabulary';

const wordCount = (pieces: Piece[]): number => pieces.reduce((sum, { words }) => sum + words.length, 0);

/** "Hello," or "Hi Sam", unless the next line is written the same way. */
function opensWithGreeting([first, next]: Piece[]): boolean {
  if (first?.kind !== 'courtesy' || !next) return false;
  if (/^\p{Lu}\p{L}+[,!]$/u.test(first.text))
    return next.text.at(-1) !== first.text.at(-1) && (first.text.endsWith(',') || next.text.includes(' '));
  return hasName(first) && startsWithCapital(first) && !startsWithCapital(next);
}

function sceneOf(pieces: Piece[]): Scene {
  const sure = pieces.filter(({ kind }) => kind === 'words');
  const message =
    opensWithGreeting(pieces) ||
    pieces.some(
      ({ kind, text, line }) =>
        kind === 'talk' ||
        line.sender !== undefined ||
        (kind === 'heading' && lengthInWords(text) > 4) ||
        (kind === 'furniture' && (opensEarlierMessage(text) || /\d:\d\d/.test(text))),
    );
  const wrapped = message || pieces.some(({ words }) => words.length === 0);
  // A signature can have more lines than the list, so the style is taken from above it.
  const end = pieces.findLastIndex(({ signsOff }) => signsOff);
  const above = pieces.slice(0, Math.max(end, 0)).filter(({ kind }) => kind === 'words');
  const models = [wrapped ? above : [], sure].find((some) => wordCount(some) > 1) ?? pieces;
  return { pieces, message, wrapped, style: styleOf(models) };
}

function listedIn(pieces: Piece[]): Piece[] {
  const scene = sceneOf(pieces);
  const listed: Piece[] = [];
  let signed = false;
  pieces.forEach((piece, at) => {
    const { kind, line, text } = piece;
    if (line.sender !== undefined || (kind === 'heading' && text.endsWith(':'))) signed = false;
    const before = pieces[at - 1];
    const isName = startsWithCapital(piece) || (!!before?.signsOff && before.text.endsWith(','));
    const isSignature = signed && !line.marked && (isName || kind !== 'words' || /\d/.test(text));
    if (!isSignature && belongs(scene, at)) listed.push(piece);
    else if (piece.signsOff && listed.length > 0) signed = true;
  });
  return listed;
}

/** A mail thread, newest message first. */
function messagesOf(pieces: Piece[]): Piece[][] {
  const messages: Piece[][] = [[]];
  pieces.forEach((piece, at) => {
    // One ">" by itself is a bullet.
    const opensQuote = piece.line.quoted && pieces[at - 1]?.line.quoted === false && pieces[at + 1]?.line.quoted;
    if (piece.kind === 'furniture' && opensEarlierMessage(piece.text)) messages.push([]);
    else if (opensQuote && messages.length === 1) messages.push([]);
    // An answer under the quotation is part of the newest message.
    const isAnswer = !piece.line.quoted && !!messages.at(-1)?.at(-1)?.line.quoted;
    messages[isAnswer ? 0 : messages.length - 1]?.push(piece);
  });
  return messages;
}

/** The pieces whose words make the list: the settled lines, and those of the newest message that has a list. */
export function listedPieces(all: Piece[]): Set<Piece> {
  const open = all.filter(({ kind, line }) => kind !== 'note' && !line.exact);
  const lists = messagesOf(open).map(listedIn);
  const newest = lists.find((list) => wordCount(list.filter(({ kind }) => kind === 'words')) > 1) ?? lists.flat();
  return new Set([...newest, ...all.filter(({ line }) => line.exact)]);
}
