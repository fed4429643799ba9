import { getNotePreview } from '../notePreview';

const NOTE = { id: 'id', title: '', excerpt: '', matchExcerpt: null, updatedAt: 0 };

it('shows the title and the first line', () => {
  const preview = getNotePreview({ ...NOTE, title: 'Soup', excerpt: 'Carrots\nGinger' });

  expect(preview).toEqual({ headline: 'Soup', detail: 'Carrots' });
});

it('shows the first line of an untitled note as its headline', () => {
  const preview = getNotePreview({ ...NOTE, excerpt: 'Soup\r\n\r\n  Carrots' });

  expect(preview).toEqual({ headline: 'Soup', detail: 'Carrots' });
});

it('has no detail for a note of one line', () => {
  expect(getNotePreview({ ...NOTE, excerpt: 'Soup' }).detail).toBeNull();
});

it('starts a long matching line shortly before the match', () => {
  const line = 'Roast the carrots first, and only then add the ginger';

  const preview = getNotePreview({ ...NOTE, title: 'Soup', matchExcerpt: line }, ['GINGER']);

  expect(preview.detail).toBe('…only then add the ginger');
});

it('does not repeat a matching headline as the detail', () => {
  const excerpt = 'The soup that finally worked, with ginger\nCarrots';

  const preview = getNotePreview({ ...NOTE, excerpt, matchExcerpt: excerpt }, ['SOUP']);

  expect(preview.detail).toBe('Carrots');
});
