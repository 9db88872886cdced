"""Writes the weights that the app bundles, and the reference output that its tests check."""

import base64
import json

import soundfile
import torch
from torch import Tensor
from torch.nn.utils import fuse_conv_bn_eval

from cry_training.corpus import REPOSITORY_DIRECTORY
from cry_training.features import compute_mel_power, compute_network_input, decimate_samples
from cry_training.network import MIN_ACTIVATION, CryDetector, Layer

MODEL_PATH = REPOSITORY_DIRECTORY / "src/assets/models/cryDetector.json"
FIXTURE_DIRECTORY = REPOSITORY_DIRECTORY / "test/fixtures/cry"
# Output channels that the app computes together.
BLOCK_SIZE = 8


def serialize_tensor(tensor: Tensor) -> list[float]:
    return [round(value, 5) for value in tensor.flatten().tolist()]


def compute_scale(weights: Tensor) -> float:
    return weights.abs().max().item() / torch.iinfo(torch.int16).max


@torch.no_grad()
def fuse_layer(layer: Layer) -> None:
    """Reduce `layer`, in place, to one convolution with the 16-bit weights that the app uses."""
    convolution = fuse_conv_bn_eval(layer.convolution, layer.normalization)
    if layer.is_residual:
        # Adding the input equals adding an identity matrix to the kernel's centre tap.
        convolution.weight[:, :, 0, 1] += torch.eye(convolution.out_channels)
    scale = compute_scale(convolution.weight)
    convolution.weight.div_(scale).round_().mul_(scale)
    layer.convolution = convolution
    layer.normalization = torch.nn.Identity()
    layer.is_residual = False


def encode_weights(weights: Tensor) -> dict[str, object]:
    """Encode as 16-bit integers, which take a third of the bytecode of number literals."""
    scale = compute_scale(weights)
    integers = (weights / scale).round().numpy().astype("<i2")
    return {"scale": scale, "int16Base64": base64.b64encode(integers.tobytes()).decode()}


def serialize_layer(layer: Layer) -> dict[str, object]:
    convolution = layer.convolution
    weight_blocks = convolution.weight.unflatten(0, (-1, BLOCK_SIZE))
    band_axis, time_axis = (
        {
            "kernelSize": convolution.kernel_size[axis],
            "stride": convolution.stride[axis],
            "padding": convolution.padding[axis],
            "dilation": convolution.dilation[axis],
        }
        for axis in range(2)
    )
    return {
        "timeAxis": time_axis,
        "bandAxis": band_axis,
        "minActivation": MIN_ACTIVATION,
        "biases": serialize_tensor(convolution.bias),
        # Order: output block, kernel frame, kernel band, input channel, channel in the block.
        "weights": encode_weights(weight_blocks.permute(0, 4, 3, 2, 1)),
    }


def serialize_network(model: CryDetector) -> dict[str, object]:
    return {
        "layers": [serialize_layer(layer) for layer in model.layers],
        "outputWeights": serialize_tensor(model.output.weight),
        "outputBias": serialize_tensor(model.output.bias)[0],
    }


@torch.no_grad()
def export_ensemble(models: list[CryDetector]) -> None:
    for model in models:
        for layer in model.layers:
            fuse_layer(layer)
    serialized_model = {"networks": [serialize_network(model) for model in models]}
    MODEL_PATH.write_text(json.dumps(serialized_model, separators=(",", ":")) + "\n")

    samples, _ = soundfile.read(FIXTURE_DIRECTORY / "infant-cry.wav", dtype="float32")
    power = compute_mel_power(decimate_samples(samples))
    inputs = torch.from_numpy(compute_network_input(power))[None]
    logits = torch.cat([model(inputs) for model in models]).mean(dim=0)
    logits_path = FIXTURE_DIRECTORY / "infant-cry-logits.json"
    logits_path.write_text(json.dumps(serialize_tensor(logits)) + "\n")
