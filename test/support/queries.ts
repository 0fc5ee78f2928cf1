/** Finds the Firestore queries in source text: the server's chains and the app's `query(…)` calls. */
import ts from 'typescript';
import {nameOf, parse, placeOf, unreadable} from './source';

/** They don't change which index a query needs. */
const NEUTRAL = [
  'limit',
  'offset',
  'select',
  'count',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
];
/** They do, so each must belong to a query that can be read. The last two never can. */
const DECISIVE = [
  ...['collection', 'collectionGroup', 'where', 'orderBy', 'aggregate', 'getAggregateFromServer'],
  ...['limitToLast', 'findNearest'],
];

/** Every way to take one list from each of `choices`, joined. */
const combined = choices =>
  choices.reduce((all, lists) => all.flatMap(head => lists.map(tail => [...head, ...tail])), [[]]);

/** One entry for each form that a query can take. Throws at one that it can't read. */
export function queriesIn(files) {
  const {alternatives, texts, callsOf} = parse(files);
  const seen = new Set();

  /** A form is a list of clauses. */
  const formsOf = expression =>
    alternatives(expression).flatMap(node => {
      if (ts.isSpreadElement(node)) return formsOf(node.expression);
      if (ts.isPropertyAssignment(node)) return formsOf(node.initializer);
      if (ts.isArrayLiteralExpression(node)) return combined(node.elements.map(formsOf));
      if (ts.isObjectLiteralExpression(node)) return combined(node.properties.map(formsOf));
      return ts.isCallExpression(node) ? formsOfCall(node) : unreadable(node);
    });

  function formsOfCall(call) {
    seen.add(call);
    const name = nameOf(call);
    const [first, second] = call.arguments;
    const receiver = ts.isPropertyAccessExpression(call.expression) && call.expression.expression;
    const chained = forms =>
      receiver && receiver.getText() !== 'AggregateField'
        ? combined([formsOf(receiver), forms])
        : forms;
    const onField = (key, values) =>
      chained(texts(first).flatMap(field => values.map(value => [{field, [key]: value}])));

    switch (name) {
      case 'collection':
      case 'collectionGroup':
        return texts(call.arguments.at(-1)).map(path => [
          {collection: path.split('/').at(-1), group: name === 'collectionGroup'},
        ]);
      case 'where':
        return onField('operator', texts(second ?? call));
      case 'orderBy':
        return onField('direction', second ? texts(second) : ['asc']);
      case 'sum':
      case 'average':
        return onField('summed', [true]);
      case 'query':
      case 'aggregate':
      case 'getAggregateFromServer':
        return chained(combined(call.arguments.map(formsOf)));
      default:
        return NEUTRAL.includes(name) ? chained([[]]) : unreadable(call);
    }
  }

  return callsOf('query', ...DECISIVE).flatMap(call =>
    seen.has(call) || call.arguments.length === 0
      ? []
      : formsOf(call).map(([source, ...clauses]) =>
          source?.collection ? {...source, clauses, place: placeOf(call)} : unreadable(call),
        ),
  );
}
