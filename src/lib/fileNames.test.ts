import { createFileNameAllocator } from './fileNames';

describe('createFileNameAllocator', () => {
  it.each([
    ['../../escape.log', '_._.._escape.log'],
    ['back\\slash\n.log', 'back_slash_.log'],
    ['..', '_.'],
    ['', 'log'],
    ['\ud83d.log', '_.log'],
  ])('turns %j into %j', (name, expectedName) => {
    expect(createFileNameAllocator()(name)).toBe(expectedName);
  });

  it('shortens a long name between characters and keeps its extension', () => {
    expect(createFileNameAllocator()(`${'🛬'.repeat(100)}.log`)).toBe(`${'🛬'.repeat(55)}.log`);
  });

  it('numbers names that differ at most in letter case', () => {
    const names = ['a.log', 'a (2).log', 'A.log', 'a.log'];

    expect(names.map(createFileNameAllocator())).toEqual([
      'a.log',
      'a (2).log',
      'A (3).log',
      'a (4).log',
    ]);
  });
});
