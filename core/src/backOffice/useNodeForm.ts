import type { TFunction } from 'i18next';

import { type EditorNode, useCreateNodeMutation, useUpdateNodeMutation } from '../api/generated';
import { useEditorForm } from './useEditorForm';
import { type PositionFields, toPositionFields, usePositionField } from './usePositionField';

const MAX_NODE_NUMBER = 999;

export interface NodeFields extends PositionFields {
  number: string;
  isHidden: boolean;
}

/** Signs may show a leading zero: "09" is node 9. */
export function parseNodeNumber(text: string): number | null {
  const number = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return number >= 1 && number <= MAX_NODE_NUMBER ? number : null;
}

export function createNodeNumberRule(t: TFunction) {
  return (text: string) =>
    parseNodeNumber(text) !== null || t('backOffice.nodes.invalidNumber', { max: MAX_NODE_NUMBER });
}

/** Matches a number exactly, and any other text against the city. */
export function filterNodes(nodes: EditorNode[], searchText: string): EditorNode[] {
  const number = parseNodeNumber(searchText);
  const text = searchText.trim().toLowerCase();
  return nodes.filter(node =>
    number === null ? (node.city ?? '').toLowerCase().includes(text) : node.number === number,
  );
}

/** Edits `node`, or creates one. */
export function useNodeForm(node: EditorNode | undefined) {
  const [createNode] = useCreateNodeMutation();
  const [updateNode] = useUpdateNodeMutation();
  const initialFields: NodeFields = {
    number: String(node?.number ?? ''),
    isHidden: node?.isHidden ?? false,
    ...toPositionFields(node),
  };
  const form = useEditorForm(initialFields, (fields, { number, isHidden, position }) =>
    node
      ? updateNode({
          nodeId: node.id,
          nodeEdit: { number: number ? Number(number) : undefined, isHidden, ...position },
        }).unwrap()
      : createNode({ number: Number(fields.number), ...fields.position! }).unwrap(),
  );
  return { ...form, position: usePositionField(form.control) };
}
