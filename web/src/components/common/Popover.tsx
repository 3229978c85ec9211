import { mdiCheck } from '@mdi/js';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  type ToggleEvent,
  useId,
  useRef,
} from 'react';

import { Icon } from './Icon';
import styles from './Popover.module.css';

const GAP_PX = 6;

interface PopoverProps extends PropsWithChildren {
  renderTrigger(props: Pick<ComponentProps<'button'>, 'ref' | 'popoverTarget'>): ReactNode;
}

/** A native popover at its button: Escape or a click outside closes it. */
export function Popover({ renderTrigger, children }: PopoverProps) {
  const id = useId();
  const triggerRef = useRef<HTMLButtonElement>(null);

  function positionPopover({ currentTarget: { style } }: ToggleEvent<HTMLElement>) {
    const { top, right, bottom } = triggerRef.current!.getBoundingClientRect();
    const { clientWidth, clientHeight } = document.documentElement;
    const opensUpwards = top > clientHeight / 2;
    style.top = opensUpwards ? 'auto' : `${bottom + GAP_PX}px`;
    style.bottom = opensUpwards ? `${clientHeight - top + GAP_PX}px` : 'auto';
    style.maxHeight = `${(opensUpwards ? top : clientHeight - bottom) - 2 * GAP_PX}px`;
    style.setProperty('--trigger-right', `${clientWidth - right}px`);
  }

  return (
    <>
      {renderTrigger({ ref: triggerRef, popoverTarget: id })}
      <div id={id} popover="auto" className={styles.popover} onBeforeToggle={positionPopover}>
        {children}
      </div>
    </>
  );
}

interface MenuItemProps extends PropsWithChildren {
  icon?: string;
  description?: string;
  /** Set for each item of a choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onClick(): void;
}

/** Closes the popover around it when it is activated. */
export function MenuItem(props: MenuItemProps) {
  const { icon, description, isSelected, isDisabled, onClick, children } = props;
  return (
    <button
      type="button"
      className={styles.item}
      aria-pressed={isSelected}
      disabled={isDisabled}
      onClick={event => {
        event.currentTarget.closest<HTMLElement>('[popover]')?.hidePopover();
        onClick();
      }}
    >
      {icon && <Icon path={icon} />}
      <span>
        {children}
        {description && <small>{description}</small>}
      </span>
      {isSelected && <Icon path={mdiCheck} />}
    </button>
  );
}
