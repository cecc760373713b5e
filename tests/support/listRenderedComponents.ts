import { screen } from '@testing-library/react-native';

function getPropsByInstance() {
  return new Map(
    screen.UNSAFE_root.findAll(() => true).map((instance) => [instance, instance.props]),
  );
}

/**
 * The names of the outermost components that re-render during action, sorted. A component that
 * renders gives its children new props objects, while its own stay the same.
 */
export function listRenderedComponents(action) {
  const previousProps = getPropsByInstance();
  action();

  const hasNewProps = (instance) => previousProps.get(instance) !== instance.props;
  const findOutermost = (instance) => {
    const children = instance.children.filter((child) => typeof child !== 'string');
    return children.some(hasNewProps) ? [instance.type.name] : children.flatMap(findOutermost);
  };
  return findOutermost(screen.UNSAFE_root).sort();
}
