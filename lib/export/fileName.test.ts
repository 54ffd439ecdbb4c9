import { createFileName } from './fileName';

const DATE = new Date(2027, 0, 9, 23, 59);

describe('createFileName', () => {
  it.each([
    ['a plain name', 'Riser A', 'Riser A'],
    ['a default title', '3/4″ Type L copper · 100 ft', '3-4 in Type L copper 100 ft'],
    ['path separators', '../a\\b', '..-a-b'],
    ['reserved characters', 'a<b>c:d"e|f?g*h%i#j', 'a b c d e f g h i j'],
    ['control characters', 'a\u0000b\nc\u007fd', 'a b c d'],
    ['a right-to-left override', 'a\u202efdp.exe', 'a fdp.exe'],
    ['a lone surrogate', 'a\ud83db', 'ab'],
    ['emoji and right-to-left text', '🚿 מקלחת', '🚿 מקלחת'],
  ])('names a file from %s', (_description, title, expectedTitle) => {
    expect(createFileName(title, DATE, 'pdf')).toBe(`Truebore ${expectedTitle} 2027-01-09.pdf`);
  });

  it('keeps the prefix and date when no character of the title is allowed', () => {
    expect(createFileName('???', DATE, 'pdf')).toBe('Truebore 2027-01-09.pdf');
  });

  it('truncates to 120 bytes of title without splitting a character', () => {
    expect(createFileName(`a${'🚿'.repeat(59)}`, DATE, 'pdf')).toBe(
      `Truebore a${'🚿'.repeat(29)} 2027-01-09.pdf`,
    );
  });
});
