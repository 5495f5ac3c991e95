const MIN_LENGTH = 3;
const MAX_LENGTH = 30;

/** "ss" counts as one letter too, because it stands for "ß". */
const ALPHABETS = [
  [...'abcdefghijklmnopqrstuvwxyz', 'ss'],
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієђјљњћџ',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'ابتثجحخدذرزسشصضطظعغفقكلمنهويةى',
  'אבגדהוזחטיכךלמםנןסעפףצץקרשת',
];

/** Every word that differs from `word` by one deleted, inserted, replaced or transposed letter. */
function listSingleEdits(word) {
  const alphabet = ALPHABETS.find((letters) => [...word].every((letter) => letters.includes(letter)));
  if (!alphabet || word.length < MIN_LENGTH || word.length > MAX_LENGTH) {
    return [];
  }
  const edits = new Set();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.replace(/^(.)(.)/, '$2$1')).add(head + tail.replace(/^(ss|.)(ss|.)/, '$2$1'));
    for (const letter of alphabet) {
      edits.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return [...edits];
}

module.exports = { listSingleEdits };
