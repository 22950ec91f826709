declare module 'flow-remove-types' {
  export default function removeFlowTypes(source: string): {
    toString(): string;
  };
}
