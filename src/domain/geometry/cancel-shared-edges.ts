import type { Path64, Point64 } from 'clipper2-ts';

/** A vertex of the directed graph of edges. */
interface GraphNode {
  point: Point64;
  successors: GraphNode[];
}

/** Adds the edge, or removes the opposite edge if the graph has one. */
function addEdge(from: GraphNode, to: GraphNode): void {
  const oppositeIndex = to.successors.indexOf(from);
  if (oppositeIndex === -1) {
    from.successors.push(to);
  } else {
    to.successors.splice(oppositeIndex, 1);
  }
}

function createGraph(paths: readonly Path64[]): GraphNode[] {
  const nodes: GraphNode[] = [];
  const nodesByHash = new Map<number, GraphNode>();

  /** A hash collision gives a point a second node, which only leaves its edges uncancelled. */
  function getNode(point: Point64): GraphNode {
    const hash = point.x * Math.PI + point.y;
    const knownNode = nodesByHash.get(hash);
    if (knownNode?.point.x === point.x && knownNode.point.y === point.y) {
      return knownNode;
    }
    const node = { point, successors: [] };
    nodes.push(node);
    nodesByHash.set(hash, node);
    return node;
  }

  for (const path of paths) {
    const pathNodes = path.map(getNode);
    pathNodes.forEach((node, index) => {
      const nextNode = pathNodes[index + 1] ?? pathNodes[0];
      if (nextNode !== node) {
        addEdge(node, nextNode);
      }
    });
  }
  return nodes;
}

/** Every node has as many incoming as outgoing edges, so the walk can only end at `start`. */
function removeCycle(start: GraphNode): Path64 {
  const path: Path64 = [];
  for (let node = start.successors.pop(); node; node = node.successors.pop()) {
    path.push(node.point);
  }
  return path;
}

/**
 * Removes each pair of opposite edges from closed `paths`, and joins the rest into closed paths.
 * No winding number changes, and adjacent parcels are reduced to their outer boundary.
 */
export function cancelSharedEdges(paths: readonly Path64[]): Path64[] {
  const remainingPaths: Path64[] = [];
  for (const node of createGraph(paths)) {
    if (node.successors.length > 0) {
      remainingPaths.push(removeCycle(node));
    }
  }
  return remainingPaths;
}
