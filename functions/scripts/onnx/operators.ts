import { DataType, type Attributes, type GraphBuilder } from './graphBuilder';
import type { TfjsNode, TfjsWeight } from './tfjsGraph';

// TensorFlow's tensors are NHWC and ONNX's are NCHW, so kernels and paddings are reordered.

export interface OperatorContext {
  builder: GraphBuilder;
  node: TfjsNode;
  /** Converts the node's input at inputIndex and returns its ONNX tensor name. */
  convertInput: (inputIndex: number) => string;
  getWeight: (inputIndex: number) => TfjsWeight;
}

const WEIGHT_DATA_TYPES = {
  float16: DataType.FLOAT16,
  float32: DataType.FLOAT,
  int32: DataType.INT32,
};

/** onnxruntime folds the Cast, and a kernel's Transpose, when it loads the model. */
function addWeight(builder: GraphBuilder, { shape, dataType, bytes }: TfjsWeight): string {
  const tensor = { dims: shape, dataType: WEIGHT_DATA_TYPES[dataType], rawData: bytes };
  return builder.addNode('Cast', [builder.addConstant(tensor)], { to: DataType.FLOAT });
}

function addRelu6(builder: GraphBuilder, input: string): string {
  const bounds = [0, 6].map((bound) =>
    builder.addConstant({ dataType: DataType.FLOAT, floatData: [bound] }),
  );
  return builder.addNode('Clip', [input, ...bounds]);
}

function getWindowAttributes({ attr }: TfjsNode): Attributes {
  return {
    // NOTSET without pads equals VALID, and lets onnxruntime fuse a preceding Pad into the window.
    auto_pad: attr.padding?.s === 'SAME' ? 'SAME_UPPER' : 'NOTSET',
    strides: attr.strides?.list.i.slice(1, 3) ?? [1, 1],
  };
}

function addConvolution(context: OperatorContext, kernelAxes: number[], group: number): string {
  const { builder, node, convertInput, getWeight } = context;
  const fusedOperators = node.attr.fused_ops?.list.s ?? [];
  const kernel = addWeight(builder, getWeight(1));
  const inputs = [convertInput(0), builder.addNode('Transpose', [kernel], { perm: kernelAxes })];
  if (fusedOperators.includes('BiasAdd')) inputs.push(addWeight(builder, getWeight(2)));

  const output = builder.addNode('Conv', inputs, { ...getWindowAttributes(node), group });
  if (fusedOperators.includes('Relu6')) return addRelu6(builder, output);
  if (fusedOperators.includes('Relu')) return builder.addNode('Relu', [output]);
  return output;
}

function convertConvolution(context: OperatorContext): string {
  return addConvolution(context, [3, 2, 0, 1], 1);
}

function convertDepthwiseConvolution(context: OperatorContext): string {
  const [, , channelCount = 1] = context.getWeight(1).shape;
  return addConvolution(context, [2, 3, 0, 1], channelCount);
}

function convertPad({ builder, convertInput, getWeight }: OperatorContext): string {
  const { bytes } = getWeight(1);
  const nchwAxes = [0, 3, 1, 2];
  const before = nchwAxes.map((axis) => bytes.readInt32LE(axis * 8));
  const after = nchwAxes.map((axis) => bytes.readInt32LE(axis * 8 + 4));
  const pads = { dims: [8], dataType: DataType.INT64, int64Data: [...before, ...after] };
  return builder.addNode('Pad', [convertInput(0), builder.addConstant(pads)]);
}

/** Every resize in both models doubles the size, with half-pixel centres (the ONNX default). */
function convertResizeBilinear({ builder, convertInput }: OperatorContext): string {
  const scales = { dims: [4], dataType: DataType.FLOAT, floatData: [1, 1, 2, 2] };
  const inputs = [convertInput(0), '', builder.addConstant(scales)];
  return builder.addNode('Resize', inputs, { mode: 'linear' });
}

function convertAdd({ builder, convertInput }: OperatorContext): string {
  return builder.addNode('Add', [convertInput(0), convertInput(1)]);
}

function convertMaxPool({ builder, node, convertInput }: OperatorContext): string {
  const kernelShape = node.attr.ksize?.list.i.slice(1, 3) ?? [1, 1];
  const attributes = { ...getWindowAttributes(node), kernel_shape: kernelShape };
  return builder.addNode('MaxPool', [convertInput(0)], attributes);
}

function convertRelu6({ builder, convertInput }: OperatorContext): string {
  return addRelu6(builder, convertInput(0));
}

function convertSigmoid({ builder, convertInput }: OperatorContext): string {
  return builder.addNode('Sigmoid', [convertInput(0)]);
}

/** Keyed by TensorFlow operator. Each converter returns the name of its ONNX output tensor. */
export const OPERATOR_CONVERTERS: Record<string, (context: OperatorContext) => string> = {
  _FusedConv2D: convertConvolution,
  DepthwiseConv2dNative: convertDepthwiseConvolution,
  FusedDepthwiseConv2dNative: convertDepthwiseConvolution,
  AddV2: convertAdd,
  MaxPool: convertMaxPool,
  Pad: convertPad,
  Relu6: convertRelu6,
  ResizeBilinear: convertResizeBilinear,
  Sigmoid: convertSigmoid,
};
