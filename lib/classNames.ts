import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { TYPE_SCALE } from '@/constants/typography';

const mergeClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(TYPE_SCALE) }] } },
});

/** Joins class names; of two that conflict, the later one wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeClasses(clsx(classNames));
}
