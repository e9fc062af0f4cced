import type { ReactNode } from 'react';

export function LearnPlayerScreen(): ReactNode {
  return null;
}
