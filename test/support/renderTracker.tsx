import { screen } from '@testing-library/react-native';
import { Profiler, type PropsWithChildren } from 'react';

type TestInstance = typeof screen.root;

function isDescendant(instance: TestInstance | null, ancestor: TestInstance): boolean {
  return instance !== null && (instance === ancestor || isDescendant(instance.parent, ancestor));
}

/**
 * Records the host elements that re-render. The Profiler reports each commit, and an element took
 * part in that commit if it has a new props object.
 */
export function createRenderTracker() {
  const knownProps = new WeakSet<object>();
  let boundary: TestInstance | null = null;
  let counts = { insideCount: 0, outsideCount: 0 };

  function findHostElements(): TestInstance[] {
    return screen.UNSAFE_root.findAll(({ type }: TestInstance) => typeof type === 'string');
  }

  function recordCommit(): void {
    if (!boundary) return;
    for (const element of findHostElements()) {
      if (knownProps.has(element.props)) continue;
      knownProps.add(element.props);
      counts[isDescendant(element, boundary) ? 'insideCount' : 'outsideCount'] += 1;
    }
  }

  function ProfilerWrapper({ children }: PropsWithChildren) {
    return (
      <Profiler id="app" onRender={recordCommit}>
        {children}
      </Profiler>
    );
  }

  /** Counts the host element renders that `action` causes inside and outside of `subtree`. */
  async function countRenders(subtree: TestInstance, action: () => Promise<void>) {
    findHostElements().forEach((element) => knownProps.add(element.props));
    counts = { insideCount: 0, outsideCount: 0 };
    boundary = subtree;
    await action();
    boundary = null;
    return counts;
  }

  return { wrapper: ProfilerWrapper, countRenders };
}
