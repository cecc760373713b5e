import { GraphBuilder } from './graphBuilder';
import type { ModelDefinition } from './modelDefinitions';
import { OPERATOR_CONVERTERS } from './operators';
import { readTfjsGraph } from './tfjsGraph';

function getEntry<Value>(entries: Map<string, Value>, name: string | undefined): Value {
  const entry = name === undefined ? undefined : entries.get(name);
  if (entry === undefined) throw new Error(`The TFJS graph has no node or weight named ${name}`);
  return entry;
}

/** Returns the bytes of the ONNX file. */
export async function convertModel(definition: ModelDefinition): Promise<Uint8Array> {
  const graph = await readTfjsGraph(definition.tfjsPath);
  const builder = new GraphBuilder();
  const tensorNames = new Map([
    [definition.inputNode, builder.addInput('image', definition.inputShape)],
  ]);

  function convertNode(nodeName: string | undefined): string {
    const node = getEntry(graph.nodes, nodeName);
    const existingName = tensorNames.get(node.name);
    if (existingName) return existingName;

    const convertOperator = OPERATOR_CONVERTERS[node.op];
    if (!convertOperator) throw new Error(`Operator ${node.op} of ${node.name} is not supported`);
    const tensorName = convertOperator({
      builder,
      node,
      convertInput: (inputIndex) => convertNode(node.input[inputIndex]),
      getWeight: (inputIndex) => getEntry(graph.weights, node.input[inputIndex]),
    });
    tensorNames.set(node.name, tensorName);
    return tensorName;
  }

  for (const [outputName, nodeName] of Object.entries(definition.outputNodes)) {
    builder.addOutput(outputName, convertNode(nodeName));
  }
  return builder.encodeModel(definition.fileName);
}
