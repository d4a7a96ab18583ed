export interface Control {
  name: string;
  /** The checked state or the text of a field. */
  state: string;
}

export interface Point {
  x: number;
  y: number;
}

declare global {
  interface Window {
    pageControls: {
      /** The enabled controls of the frontmost screen or sheet. */
      listControls(): Control[];
      /** False while a closing screen still covers the one below it. */
      isInteractive(): boolean;
      /** Returns a point at which a tap hits the control. Without one, scrolls to it and returns null. */
      revealControl(index: number): Point | null;
    };
  }
}

/** Runs in the browser. It is much faster than a locator for each control. */
export function installPageControls(): void {
  const selector =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

  const listElements = (): HTMLElement[] =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
        element.checkVisibility({ visibilityProperty: true }),
    );

  function findHitPoint(element: HTMLElement): Point | null {
    const { height, left, top, width } = element.getBoundingClientRect();
    const x = left + width / 2;
    // The center of a backdrop can be behind its sheet.
    const y = [top + height / 2, top + 10].find(y =>
      element.contains(document.elementFromPoint(x, y)),
    );
    return y === undefined ? null : { x, y };
  }

  function scrollIntoView(element: HTMLElement): void {
    element.scrollIntoView({ block: 'center' });
    // That also scrolls a clipped view, which jumps back once a closing sheet is removed.
    for (let view = element.parentElement; view; view = view.parentElement) {
      if (getComputedStyle(view).overflow === 'hidden') view.scrollTop = 0;
    }
  }

  window.pageControls = {
    listControls: () =>
      listElements().map(element => ({
        name: element.ariaLabel ?? element.textContent,
        state: element.matches('input, textarea')
          ? (element as HTMLInputElement).value
          : `${element.ariaChecked} ${element.ariaSelected}`,
      })),

    isInteractive: () => listElements().some(findHitPoint),

    revealControl(index) {
      const element = listElements()[index];
      if (!element) return null;
      const point = findHitPoint(element);
      if (!point) scrollIntoView(element);
      return point;
    },
  };
}
