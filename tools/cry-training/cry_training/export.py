"""Writes the weights that the app bundles, and the reference output that its tests check."""

import base64
import json

import soundfile
import torch
from torch import Tensor

from cry_training.corpus import REPOSITORY_DIRECTORY
from cry_training.features import compute_mel_power, compute_network_input, decimate_samples
from cry_training.network import (
    MAXIMUM_SCALE,
    MIN_ACTIVATION,
    CryDetector,
    Layer,
    fuse_model,
    run_ensemble,
)
from cry_training.sound_classes import Label

MODEL_PATH = REPOSITORY_DIRECTORY / "src/assets/models/cryDetector.json"
FIXTURE_DIRECTORY = REPOSITORY_DIRECTORY / "test/fixtures/cry"
# Output channels that the app computes together.
BLOCK_SIZE = 8


def serialize_tensor(tensor: Tensor) -> list[float]:
    return [round(value, 5) for value in tensor.flatten().tolist()]


def compute_scale(weights: Tensor) -> float:
    return weights.abs().max().item() / torch.iinfo(torch.int16).max


def quantize_weights(weights: Tensor) -> None:
    """Round `weights`, in place, to the 16-bit values that the app uses."""
    scale = compute_scale(weights)
    weights.div_(scale).round_().mul_(scale)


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


def serialize_outputs(weights: Tensor, biases: Tensor) -> list[dict[str, object]]:
    return [
        {"weights": serialize_tensor(output_weights), "bias": bias}
        for output_weights, bias in zip(weights, serialize_tensor(biases), strict=True)
    ]


def serialize_network(model: CryDetector) -> dict[str, object]:
    mean_weights, maximum_weights = model.label_output.weight.chunk(2, dim=1)
    label_weights = torch.cat([mean_weights, MAXIMUM_SCALE * maximum_weights], dim=1)
    return {
        "layers": [serialize_layer(layer) for layer in model.layers],
        "labelOutputs": serialize_outputs(label_weights, model.label_output.bias),
        "frameOutput": serialize_outputs(model.frame_output.weight, model.frame_output.bias)[0],
    }


@torch.no_grad()
def export_ensemble(models: list[CryDetector]) -> None:
    fused_models = [fuse_model(model) for model in models]
    for model in fused_models:
        for layer in model.layers:
            quantize_weights(layer.convolution.weight)
    serialized_model = {
        "labels": [label.name.lower() for label in Label],
        "networks": [serialize_network(model) for model in fused_models],
    }
    MODEL_PATH.write_text(json.dumps(serialized_model, separators=(",", ":")) + "\n")

    samples, _ = soundfile.read(FIXTURE_DIRECTORY / "infant-cry.wav", dtype="float32")
    power = compute_mel_power(decimate_samples(samples))
    logits = run_ensemble(fused_models, torch.from_numpy(compute_network_input(power))[None])
    serialized_logits = {
        "labelLogits": serialize_tensor(logits.label_logits),
        "frameLogits": serialize_tensor(logits.frame_logits),
    }
    (FIXTURE_DIRECTORY / "infant-cry-logits.json").write_text(json.dumps(serialized_logits) + "\n")
