import { countryOf, differOnlyInShade } from '@/countries/catalog';
import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { possibleReplies } from '../../../../tools/testing/player';
import { card, FLAGS, questionsOf, Student } from '../../../../tools/testing/student';
import { choiceQuestion, nameAmongSix, swipeQuestion } from './questions';

/** Players who know no flags, each with a trick. `met` are the flags that they have been shown. */
const TRICKS = {
  'always the first option, or a swipe right': (step) => possibleReplies(step)[0],
  'always the last option, or a swipe left': (step) => possibleReplies(step).at(-1),
  'the one I have seen': (step, met, random) => {
    if (step.kind === 'swipe') return { matches: step.claimed in met };
    const seen = step.options.filter((iso2) => iso2 in met);
    return { chosen: pick(seen.length > 0 ? seen : step.options, random) };
  },
};

test.each(Object.keys(TRICKS))('"%s" scores chance on swipe cards and among four', (name) => {
  const asked = { swipe: [], four: [] };
  for (let seed = 0; seed < 16; seed++) {
    const student = new Student({
      seed,
      cards: FLAGS.slice(0, seed % 2 ? 12 : 0).map((iso2) => card(iso2)),
      params: { lessonLength: 30 },
    });
    for (let day = 0; day < 4; day++) {
      for (const screen of questionsOf(
        student.play((step) => TRICKS[name](step, student.state.cards, student.random)),
      )) {
        if (screen.kind === 'swipe') asked.swipe.push(screen.correct);
        else if (screen.options.length === 4) asked.four.push(screen.correct);
      }
      student.wait(1);
    }
  }
  for (const [results, chance] of [
    [asked.swipe, 1 / 2],
    [asked.four, 1 / 4],
  ]) {
    expect(results.length).toBeGreaterThan(150);
    const error = Math.sqrt((chance * (1 - chance)) / results.length);
    expect(Math.abs(results.filter(Boolean).length / results.length - chance)).toBeLessThan(3 * error);
  }
});

const stateWith = (similarity) =>
  new Student({ cards: FLAGS.map((iso2) => card(iso2)), params: { similarity } }).state;

test('among six, the right answer is equally likely in each place, and questions go both ways', () => {
  const state = stateWith(0.5);
  const random = seededRandom(1);
  const questions = Array.from({ length: 1800 }, () => choiceQuestion(state, 'FR', { size: 6 }, random));
  for (let place = 0; place < 6; place++) {
    expect(Math.abs(questions.filter(({ options }) => options[place] === 'FR').length - 300)).toBeLessThan(
      50,
    );
  }
  expect(Math.abs(questions.filter(({ kind }) => kind === 'pickFlag').length - 900)).toBeLessThan(70);
});

test('among six, similarity 1 gives exactly the five nearest, and lower values reach further', () => {
  const random = seededRandom(2);
  const depths = (similarity) => {
    const state = stateWith(similarity);
    return FLAGS.flatMap((iso2) => {
      const { kind, options } = choiceQuestion(state, iso2, { size: 6 }, random);
      const fair = countryOf(iso2).lookAlikes.filter(
        (other) => kind === 'pickFlag' || !differOnlyInShade(iso2, other),
      );
      expect(new Set(options).size).toBe(6);
      return options.map((option) => fair.indexOf(option));
    });
  };
  const [nearest, middling, any] = [1, 0.5, 0].map((similarity) => Math.max(...depths(similarity)));
  expect(nearest).toBe(4);
  expect(middling).toBeGreaterThan(nearest);
  expect(any).toBeGreaterThan(middling);
});

test('Chad and Romania meet only with both flags on screen', () => {
  const state = stateWith(1);
  const random = seededRandom(3);
  const kinds = new Set();
  for (let round = 0; round < 100; round++) {
    expect(swipeQuestion(state, 'TD', random).claimed).not.toBe('RO');
    for (const [size, against] of [[4], [6], [4, 'RO'], [6, 'RO']]) {
      const { kind, options } = choiceQuestion(state, 'TD', { size, against }, random);
      if (options.includes('RO')) kinds.add(kind);
    }
  }
  expect([...kinds]).toEqual(['pickFlag']);
});

test('a question that may master a flag asks its name, unless it sets shade twins against each other', () => {
  const state = stateWith(1);
  const random = seededRandom(4);
  for (const iso2 of FLAGS) {
    const { kind, options } = nameAmongSix(state, iso2, random);
    expect([kind, new Set(options).size]).toEqual(['pickName', 6]);
  }
  expect(nameAmongSix(state, 'IE', random, 'CI').kind).toBe('pickName');
  expect(nameAmongSix(state, 'TD', random, 'RO').kind).toBe('pickFlag');
});
