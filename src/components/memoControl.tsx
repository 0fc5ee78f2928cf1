import {memo, type FunctionComponent} from 'react';
import {useSteady} from '../hooks/useSteady';

/** `memo`, for a control whose handler is written in place. A tap redraws only those that it changes. */
export function memoControl<
  Name extends string,
  Props extends Record<Name, (value: never) => unknown>,
>(handler: Name, Control: FunctionComponent<Props>) {
  const Drawn = memo(Control);
  return function Steady(props: Props) {
    return <Drawn {...props} {...{[handler]: useSteady(props[handler])}} />;
  };
}
