"""The cry detector: convolutions over (band, frame), with outputs for the clip and per frame."""

from collections.abc import Sequence
from copy import deepcopy
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn.utils import fuse_conv_bn_eval

from cry_training.sound_classes import Label

# Input frames per output frame.
TIME_STRIDE = 4
# Inference drops smaller activations, which saves a tenth of the app's multiplications.
MIN_ACTIVATION = 0.1
# Brings a channel's maximum over the frames to about the size of its mean.
MAXIMUM_SCALE = 0.3


class Layer(nn.Module):
    """Convolution, batch normalization, an optional residual connection, and ReLU."""

    def __init__(
        self,
        input_channels: int,
        output_channels: int,
        kernel: tuple[int, int],
        stride: tuple[int, int] = (1, 1),
        band_padding: int = 0,
        dilation: int = 1,
        is_residual: bool = False,
    ) -> None:
        super().__init__()
        padding = (band_padding, dilation * (kernel[1] // 2))
        self.convolution = nn.Conv2d(
            input_channels, output_channels, kernel, stride, padding, (1, dilation), bias=False
        )
        self.normalization = nn.BatchNorm2d(output_channels)
        self.is_residual = is_residual

    def forward(self, inputs: Tensor) -> Tensor:
        outputs = self.normalization(self.convolution(inputs))
        if self.is_residual:
            outputs = outputs + inputs
        return torch.threshold_(outputs, 0 if self.training else MIN_ACTIVATION, 0)


class Logits(NamedTuple):
    # Shape (batch, len(Label)): the kind of sound in the whole clip.
    label_logits: Tensor
    # Shape (batch, output frames): where the crying is, given that the clip holds a cry.
    frame_logits: Tensor


class CryDetector(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            Layer(1, 16, (5, 3), stride=(2, 2), band_padding=2),
            Layer(16, 16, (3, 3), stride=(2, 1), band_padding=1),
            Layer(16, 32, (3, 3), stride=(2, 2), band_padding=1),
            Layer(32, 64, (8, 1)),
            *(Layer(64, 64, (1, 3), dilation=2**index, is_residual=True) for index in range(3)),
        )
        self.label_output = nn.Linear(2 * 64, len(Label))
        self.frame_output = nn.Linear(64, 1)

    def forward(self, inputs: Tensor) -> Logits:
        """Run the network on `inputs` of shape (batch, frames, bands, channels)."""
        # PyTorch's CPU convolutions are twice as fast in the memory order band, frame, channel.
        inputs = inputs.transpose(1, 2).contiguous().permute(0, 3, 1, 2)
        frames = self.layers(inputs).squeeze(2).transpose(1, 2)
        summary = torch.cat([frames.mean(dim=1), MAXIMUM_SCALE * frames.amax(dim=1)], dim=1)
        return Logits(self.label_output(summary), self.frame_output(frames).squeeze(2))


@torch.no_grad()
def fuse_model(model: CryDetector) -> CryDetector:
    """Return a copy of `model` for inference, in which each layer is one convolution and ReLU."""
    fused_model = deepcopy(model).eval()
    for layer in fused_model.layers:
        layer.convolution = fuse_conv_bn_eval(layer.convolution, layer.normalization)
        layer.normalization = nn.Identity()
        if layer.is_residual:
            # Adding the input equals adding an identity matrix to the kernel's centre tap.
            layer.convolution.weight[:, :, 0, 1] += torch.eye(layer.convolution.out_channels)
            layer.is_residual = False
    return fused_model.to(memory_format=torch.channels_last)


@torch.no_grad()
def run_ensemble(models: Sequence[CryDetector], inputs: Tensor) -> Logits:
    """Return the mean of the logits of `models`."""
    label_logits, frame_logits = zip(*(model(inputs) for model in models), strict=True)
    return Logits(torch.stack(label_logits).mean(dim=0), torch.stack(frame_logits).mean(dim=0))
