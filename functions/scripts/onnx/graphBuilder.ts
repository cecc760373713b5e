import { onnx } from 'onnx-proto';

const { AttributeType } = onnx.AttributeProto;
export const { DataType } = onnx.TensorProto;

const IR_VERSION = 7;
const OPSET_VERSION = 13;

export type Attributes = Record<string, number | number[] | string>;

function createAttribute([name, value]: [string, Attributes[string]]): onnx.IAttributeProto {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.INTS, ints: value };
}

/** Accumulates an ONNX graph. Each add method returns the name of the tensor that it adds. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  /** A string in shape names a dynamic dimension. */
  addInput(name: string, shape: (number | string)[]): string {
    const dim = shape.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT, shape: { dim } } } });
    return name;
  }

  addConstant(tensor: onnx.ITensorProto): string {
    const name = `constant_${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }

  addNode(opType: string, inputs: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(createAttribute);
    this.nodes.push({ name, opType, input: inputs, output: [name], attribute });
    return name;
  }

  addOutput(name: string, source: string): string {
    this.nodes.push({ name, opType: 'Identity', input: [source], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT } } });
    return name;
  }

  encodeModel(name: string): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name,
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
