"""Writes the weights that the app bundles, and the reference output that its tests check."""

import base64
import json

import soundfile
import torch
from torch import Tensor
from torch.nn.utils import fuse_conv_bn_eval

from cry_training.corpus import REPOSITORY_DIRECTORY
from cry_training.features import compute_mel_power, compute_network_input, decimate_samples
from cry_training.network import CryDetector, Layer

MODEL_PATH = REPOSITORY_DIRECTORY / "src/assets/models/cryDetector.json"
FIXTURE_DIRECTORY = REPOSITORY_DIRECTORY / "test/fixtures/cry"


def serialize_tensor(tensor: Tensor) -> list[float]:
    return [round(value, 5) for value in tensor.flatten().tolist()]


def quantize_weights(weights: Tensor) -> dict[str, object]:
    """Encode as 16-bit integers, which take a third of the bytecode of number literals."""
    scale = weights.abs().max().item() / torch.iinfo(torch.int16).max
    integers = (weights / scale).round().numpy().astype("<i2")
    return {"scale": scale, "int16Base64": base64.b64encode(integers.tobytes()).decode()}


def serialize_layer(layer: Layer) -> dict[str, object]:
    convolution = fuse_conv_bn_eval(layer.convolution, layer.normalization)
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
        "isResidual": layer.is_residual,
        "biases": serialize_tensor(convolution.bias),
        # Order: kernel frame, kernel band, input channel, output channel.
        "weights": quantize_weights(convolution.weight.permute(3, 2, 1, 0)),
    }


@torch.no_grad()
def export_model(model: CryDetector) -> None:
    model.eval()
    serialized_model = {
        "layers": [serialize_layer(layer) for layer in model.layers],
        "outputWeights": serialize_tensor(model.output.weight),
        "outputBias": serialize_tensor(model.output.bias)[0],
    }
    MODEL_PATH.write_text(json.dumps(serialized_model, separators=(",", ":")) + "\n")

    samples, _ = soundfile.read(FIXTURE_DIRECTORY / "infant-cry.wav", dtype="float32")
    power = compute_mel_power(decimate_samples(samples))
    logits = model(torch.from_numpy(compute_network_input(power))[None])
    logits_path = FIXTURE_DIRECTORY / "infant-cry-logits.json"
    logits_path.write_text(json.dumps(serialize_tensor(logits)) + "\n")
