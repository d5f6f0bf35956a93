type GraphNode = { value: number; edges: [letter: number, target: GraphNode][]; id: number };

/** Lays words out as `openWordGraph` reads them, with equal subtrees stored once. */
export const packGraph = (values: ReadonlyMap<string, number>): Uint32Array => {
  const words = [...values.keys()].sort();
  const nodes = new Map<string, GraphNode>();
  const letterOf = (index: number, depth: number) => words[index]?.charCodeAt(depth) ?? NaN;

  const nodeFor = (from: number, to: number, depth: number): GraphNode => {
    const first = words[from] ?? '';
    const endsHere = first.length === depth;
    const edges: GraphNode['edges'] = [];
    for (let start = endsHere ? from + 1 : from, end = start; start < to; start = end) {
      while (end < to && letterOf(end, depth) === letterOf(start, depth)) end += 1;
      edges.push([letterOf(start, depth), nodeFor(start, end, depth + 1)]);
    }
    const value = endsHere ? (values.get(first) ?? 0) : 0;
    const shape = [value, ...edges.map(([letter, { id }]) => `${letter}:${id}`)].join();
    const node = nodes.get(shape) ?? { value, edges, id: nodes.size };
    nodes.set(shape, node);
    return node;
  };
  nodeFor(0, words.length, 0);

  const rootFirst = [...nodes.values()].reverse();
  const rowOf = new Map<GraphNode, number>();
  let rows = 0;
  for (const node of rootFirst) {
    rowOf.set(node, rows);
    rows += 1 + node.edges.length;
  }

  return Uint32Array.from([
    ...rootFirst.flatMap(({ edges }) => [edges.length, ...edges.map(([letter]) => letter)]),
    ...rootFirst.flatMap(({ value, edges }) => [
      value,
      ...edges.map(([, to]) => rowOf.get(to) ?? 0),
    ]),
  ]);
};
