"""The frame-level cry detector: a stack of convolutions over (band, frame)."""

import torch
from torch import Tensor, nn

# Input frames per output frame.
TIME_STRIDE = 4
# Inference drops smaller activations, which saves a tenth of the app's multiplications.
MIN_ACTIVATION = 0.1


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


class CryDetector(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            Layer(1, 16, (5, 3), stride=(2, 2), band_padding=2),
            Layer(16, 16, (3, 3), stride=(2, 1), band_padding=1),
            Layer(16, 32, (3, 3), stride=(2, 2), band_padding=1),
            Layer(32, 48, (8, 1)),
            *(Layer(48, 48, (1, 3), dilation=2**index, is_residual=True) for index in range(5)),
        )
        self.output = nn.Conv2d(48, 1, 1)

    def forward(self, inputs: Tensor) -> Tensor:
        """Map (batch, frames, bands, channels) to logits of shape (batch, output frames)."""
        # PyTorch's CPU convolutions are twice as fast in the memory order band, frame, channel.
        inputs = inputs.transpose(1, 2).contiguous().permute(0, 3, 1, 2)
        return self.output(self.layers(inputs)).flatten(1)
